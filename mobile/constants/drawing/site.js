/** The welcome picture: a site whose three blocks rise like a bar chart. Listed from back to front. */
import { box, floor, leftWall, line, rightWall, standing, times } from './isometric';

// Each material is its top, left and right face.
const GROUND = ['#2E7D32', '#27592D', '#1C4521'];
const CONCRETE = ['#FFFFFF', '#E3E8EC', '#B9C4CC'];
const RENDER = ['#D9F7FA', '#9BE8F0', '#5FC0D2'];
const BRICK = ['#FF8A7A', '#F0605A', '#C9443F'];
const TIMBER = ['#FBD9A0', '#E8B064', '#C58A3E'];
const STEEL = ['#9B7FC4', '#6A4C93', '#503774'];
const GLASS = ['#1F7BBB', '#15629A'];
const [PATH, SHADE, DARK, ORANGE, WHITE, SKIN] = [
  '#4C9A50',
  '#27692C',
  '#22303C',
  '#FF7A1A',
  '#FFFFFF',
  '#F2B68C',
];

const STOREY = 1.25;
const SLAB = 0.16;
const [LONG, DEEP] = [2.6, 2.1];

function storey(x, y, level) {
  const z = level * STOREY;
  return [
    box(RENDER, [x, y, z], [LONG, DEEP, STOREY - SLAB]),
    times(3, (i) => leftWall(GLASS[0], [x + 0.3 + i * 0.75, y + DEEP, z + 0.3], [0.5, 0.55])),
    times(2, (i) => rightWall(GLASS[1], [x + LONG, y + 0.3 + i * 0.9, z + 0.3], [0.6, 0.55])),
    box(CONCRETE, [x, y, z + STOREY - SLAB], [LONG, DEEP, SLAB]),
  ];
}

const block = (x, y, storeys) => times(storeys, (level) => storey(x, y, level));

const columns = (x, y, z) =>
  times(2, (row) => times(3, (i) => box(CONCRETE, [x + i * 1.19, y + row * 1.88, z], [0.22, 0.22, 1])));

function crane(x, y, high) {
  const [mast, reach, tail] = [0.5, 8.6, 2.2];
  const zigzag = (count, at) => line(DARK, 1, ...times(count + 1, at));
  const apex = [x + 0.25, y + 0.25, high + 1.5];
  const along = (distance, z) => [x + 0.25, y + 0.25 - distance, z];
  const hook = 7.6;
  return [
    box(CONCRETE, [x - 0.3, y - 0.3, 0], [1.1, 1.1, 0.3]),
    zigzag(12, (i) => [x + (i % 2) * mast, y + mast, 0.3 + (i * (high - 0.3)) / 12]),
    zigzag(12, (i) => [x + mast, y + ((i + 1) % 2) * mast, 0.3 + (i * (high - 0.3)) / 12]),
    [
      [x, y + mast],
      [x + mast, y + mast],
      [x + mast, y],
    ].map((foot) => line(DARK, 2, [...foot, 0.3], [...foot, high], apex)),
    line(DARK, 0.8, along(-tail, high), apex, along(5.6, high + 0.45)),
    zigzag(18, (i) => along((i * reach) / 18, high + (i % 2) * 0.45)),
    line(DARK, 1.6, along(0, high + 0.45), along(reach - 0.35, high + 0.45)),
    line(DARK, 2.4, along(-tail, high), along(reach, high)),
    box(CONCRETE, [x, y + tail - 0.5, high - 0.6], [mast, 0.8, 0.7]),
    box(BRICK, [x + 0.2, y - 0.2, high - 0.85], [0.7, 0.7, 0.7]),
    rightWall(RENDER[0], [x + 0.9, y - 0.1, high - 0.55], [0.5, 0.3]),
    box(STEEL, [x + 0.1, y + 0.25 - hook - 0.9, high - 1.9], [0.3, 1.8, 0.26]),
    line(DARK, 0.8, along(hook, high), along(hook, high - 1)),
    line(DARK, 0.8, along(hook - 0.6, high - 1.64), along(hook, high - 1), along(hook + 0.6, high - 1.64)),
  ];
}

const bricks = (x, y, courses) => [
  box(TIMBER, [x - 0.08, y - 0.08, 0], [1.16, 1.16, 0.12]),
  times(courses, (i) => box(BRICK, [x, y, 0.14 + i * 0.24], [1, 1, 0.2])),
];

const planks = (x, y) =>
  times(2, (layer) =>
    times(3 - layer, (i) => box(TIMBER, [x, y + i * 0.36 + layer * 0.18, layer * 0.2], [2.2, 0.28, 0.18])),
  );

const cone = (x, y) =>
  standing(
    [x, y, 0],
    [
      [DARK, 'M-7 0L0-4L7 0L0 4Z'],
      [ORANGE, 'M-4.4 0L-1-14H1L4.4 0Q0 3.4-4.4 0Z'],
      [WHITE, 'M-3.2-5L-2.3-8.6Q0-7.4 2.3-8.6L3.2-5Q0-3.2-3.2-5Z'],
    ],
  );

const foreman = (x, y) =>
  standing(
    [x, y, 0],
    [
      [SHADE, 'M-12 0a12 5 0 1 0 24 0a12 5 0 1 0-24 0'],
      [DARK, 'M-6-22H6V-3L9-1V1H1.2L0-14L-1.2 0H-6Z'],
      [WHITE, 'M-5-40Q-10-39-10.5-25H-6.5ZM5-40Q9-39 10-32L14-35L16-32L9-26.5L5-31Z'],
      [ORANGE, 'M-6.5-21V-37Q-6.5-40.5-3-40.5H3Q6.5-40.5 6.5-37V-21Z'],
      [WHITE, 'M-6.5-28H6.5V-25.5H-6.5ZM-4-40.4H-2V-28H-4ZM2-40.4H4V-28H2Z'],
      [DARK, 'M14.5-44L20-43L18.5-33.5L13-34.5Z'],
      [RENDER[1], 'M15.3-42.8L18.9-42.1L17.8-35L14.2-35.7Z'],
      [
        SKIN,
        'M-4.5-45a4.5 5 0 1 0 9 0a4.5 5 0 1 0-9 0M12.6-34a2 2 0 1 0 4 0a2 2 0 1 0-4 0M-10.5-24a2 2 0 1 0 4 0a2 2 0 1 0-4 0',
      ],
      [WHITE, 'M-5.5-46Q-5.5-53 0-53T5.5-47.6H8V-46Z'],
    ],
  );

export const SITE_VIEW_BOX = '-180 -158 360 372';

export const SITE_SHAPES = [
  box(GROUND, [0, 0, -0.4], [10, 10, 0.4]),
  floor(PATH, [6.3, 0, 0], [1.5, 10]),
  floor(SHADE, [2.8, 0.9, 0], [3.2, 6.6]),
  crane(0.9, 7.2, 7),
  block(2.8, 0.8, 3),
  columns(2.8, 0.8, 3 * STOREY),
  block(2.8, 0.8 + DEEP, 2),
  block(2.8, 0.8 + 2 * DEEP, 1),
  bricks(8.4, 1, 4),
  bricks(8.4, 2.7, 2),
  planks(3.2, 8.2),
  cone(8.5, 4.9),
  cone(8.5, 6.1),
  foreman(8.3, 8.9),
].flat(Infinity);
