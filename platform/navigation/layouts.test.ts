import {buildScreenLayout} from './layouts';

const getOptions = name => buildScreenLayout({name}).component.options;

it.each([
  ['Analyzing', false],
  ['Report', true],
])("sets iOS's back swipe on %s to %s", (name, expected) => {
  expect(getOptions(name).popGesture).toBe(expected);
});

it("keeps Android's back button from closing Analyzing", () => {
  expect(getOptions('Analyzing').hardwareBackButton).toEqual({
    popStackOnPress: false,
  });
});

it('hides the top bar on Camera', () => {
  expect(getOptions('Camera').topBar).toEqual({visible: false});
});
