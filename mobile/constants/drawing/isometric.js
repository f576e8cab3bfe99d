/** Isometric shapes as SVG path props. x runs to the lower right, y to the lower left and z up. */

const onPage = ([x, y, z]) => [(x - y) * 17.32, (x + y) * 10 - z * 20].map((n) => Number(n.toFixed(1)));

const through = (corners) => `M${corners.map(onPage).join('L')}`;

export const face = (fill, ...corners) => ({ d: `${through(corners)}Z`, fill });

export const line = (stroke, strokeWidth, ...corners) => ({
  d: through(corners),
  fill: 'none',
  stroke,
  strokeWidth,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
});

export const floor = (fill, [x, y, z], [long, deep]) =>
  face(fill, [x, y, z], [x + long, y, z], [x + long, y + deep, z], [x, y + deep, z]);

export const leftWall = (fill, [x, y, z], [long, high]) =>
  face(fill, [x, y, z], [x + long, y, z], [x + long, y, z + high], [x, y, z + high]);

export const rightWall = (fill, [x, y, z], [deep, high]) =>
  face(fill, [x, y, z], [x, y + deep, z], [x, y + deep, z + high], [x, y, z + high]);

/** The three faces that show, from the far bottom corner and the size. */
export const box = ([top, left, right], [x, y, z], [long, deep, high]) => [
  leftWall(left, [x, y + deep, z], [long, high]),
  rightWall(right, [x + long, y, z], [deep, high]),
  floor(top, [x, y, z + high], [long, deep]),
];

/** Flat shapes, drawn around 0,0 and stood at a spot. */
export const standing = (spot, shapes) =>
  shapes.map(([fill, d]) => ({ d, fill, transform: `translate(${onPage(spot).join(' ')})` }));

export const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index));
