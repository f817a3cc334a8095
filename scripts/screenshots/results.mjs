// Fixed recognition results, so that the screenshots don't depend on the models.

export const SCENE_DETECTIONS = {
  scene: [
    {identifier: 'mountain', confidence: 0.88},
    {identifier: 'sunset', confidence: 0.71},
    {identifier: 'water_body', confidence: 0.34},
    {identifier: 'sky', confidence: 0.22},
  ],
  regions: [
    {
      box: {x: 0.56, y: 0.38, w: 0.26, h: 0.46},
      classifications: [{identifier: 'sailboat', confidence: 0.96}],
    },
  ],
};

const TWENTY_IDENTIFIERS =
  'recreational_sailing_vessel_with_two_triangular_sails mountain sunset lake sky hill shore horizon valley dusk cloud ridge water travel summer nature reflection harbour island coast';

export const TWENTY_DETECTIONS = {
  scene: TWENTY_IDENTIFIERS.split(' ').map((identifier, index) => ({
    identifier,
    confidence: 0.99 - index * 0.045,
  })),
  regions: [],
};

export const NO_DETECTIONS = {scene: [], regions: []};

const PARAGRAPHS = [
  [
    'The first ferry leaves at seven and',
    'returns before noon. Tickets are sold',
    'beside the north gate. Bicycles travel',
    'free on every weekday crossing.',
  ],
  [
    'The fish market opens on Friday and',
    'closes at three. Visitors may park be-',
    'hind the old warehouse. Dogs must',
    'stay on a lead along the whole pier.',
  ],
];

const createLine = (text, x, y, w, h) => ({
  text,
  confidence: 0.95,
  corners: [
    {x, y},
    {x: x + w, y},
    {x: x + w, y: y + h},
    {x, y: y + h},
  ],
});

/** A heading above two columns of paragraphCount paragraphs each. */
export const createPageLines = paragraphCount => {
  const pitch = 1 / (paragraphCount * 5 + 5);
  const lines = [
    createLine('Harbour Notes', 0.06, 1.5 * pitch, 0.24, 1.1 * pitch),
  ];
  for (const [column, x] of [0.06, 0.54].entries()) {
    for (let index = 0; index < paragraphCount; index++) {
      PARAGRAPHS[(column + index) % 2].forEach((text, row) => {
        lines.push(
          createLine(
            text,
            x,
            (4 + index * 5 + row) * pitch,
            text.length * 0.0102,
            0.75 * pitch,
          ),
        );
      });
    }
  }
  return lines;
};
