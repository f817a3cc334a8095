// SVG pictures that stand in for photos, so that the project ships none.

export const drawSailboat = (width, height) => `
<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 400 300" preserveAspectRatio="xMaxYMid slice">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#2F5D9E"/><stop offset=".6" stop-color="#E9967A"/><stop offset="1" stop-color="#FFD98E"/>
  </linearGradient>
  <linearGradient id="water" x2="0" y2="1">
    <stop stop-color="#E8B083"/><stop offset=".4" stop-color="#3E7C94"/><stop offset="1" stop-color="#12364F"/>
  </linearGradient>
  <filter id="blur"><feGaussianBlur stdDeviation=".8"/></filter>
  <path d="M0 0H400V190H0Z" fill="url(#sky)"/>
  <g filter="url(#blur)">
    <circle cx="130" cy="112" r="20" fill="#FFF"/>
    <path d="M-9 140L50 96 120 150 190 108 250 142 330 84 409 138V195H-9Z" fill="#7A6390"/>
    <path d="M-9 150L70 168 150 158 230 176 320 146 409 164V195H-9Z" fill="#3F4468"/>
    <path d="M-9 188H409V309H-9Z" fill="url(#water)"/>
  </g>
  <path d="M278 120V230H232ZM283 136L320 230H283Z" fill="#F7F1E6"/>
  <path d="M280 118V236M262 160H278M253 180H301M245 200H308M237 218H315" stroke="#000"/>
  <path d="M228 234H324L308 249H244Z" fill="#B5403F" stroke="#000"/>
</svg>`;

export const drawPage = (width, height, lines) => {
  const texts = lines.map(({text, corners: [topLeft, , bottomRight]}) => {
    const fontSize = (bottomRight.y - topLeft.y) * height;
    const textLength = (bottomRight.x - topLeft.x) * width;
    return `<text x="${topLeft.x * width}" y="${topLeft.y * height + 0.8 * fontSize}" font-size="${fontSize}" textLength="${textLength}">${text}</text>`;
  });
  return `
<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="serif" fill="#222">
  <rect width="100%" height="100%" fill="#F6F3EC"/>${texts.join('')}
</svg>`;
};
