import {render, screen} from '@testing-library/react-native';
import {nativeModules, PLATFORMS, simulatePhone} from '../test/native/phone';
import {createServices} from './createServices';

describe.each(PLATFORMS)('on %s', os => {
  beforeEach(() => simulatePhone(os));

  it('copies text to the system clipboard', () => {
    createServices().clipboard.copyText('#FF0000');

    expect(nativeModules.RNCClipboard.setString).toHaveBeenCalledWith(
      '#FF0000',
    );
  });

  it("plays a light tap that respects the system's settings", () => {
    createServices().haptics.playTap();

    expect(nativeModules.RNHapticFeedback.trigger).toHaveBeenCalledWith(
      'impactLight',
      {
        enableVibrateFallback: false,
        ignoreAndroidSystemSettings: false,
      },
    );
  });

  it('draws a gradient with the native view', () => {
    const {LinearGradient} = createServices();

    render(
      <LinearGradient
        colors={['#000000', '#FFFFFF']}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 0}}
      />,
    );

    expect(screen.UNSAFE_getByType('RNLinearGradient').props).toMatchObject({
      startPoint: {x: 0, y: 0},
      endPoint: {x: 1, y: 0},
    });
  });
});
