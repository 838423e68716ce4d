// npm run icons: draws the app's icons and splash picture from its characters.
import { join } from "node:path";
import art from "../../apps/mobile/src/theme/character-art.json" with { type: "json" };
import { launchChromium } from "../lib/chromium.ts";
import { appDir } from "../lib/paths.ts";

const PAPER = "#FBF7F0";

/** A character on a canvas of 100 by 100, placed by its centre. */
interface Pose {
  face: string;
  color: string;
  x: number;
  y: number;
  size: number;
  tilt: number;
}

/** Three friends leaning in for a photo, back to front. */
const FRIENDS: Pose[] = [
  { face: "Bunny", color: "Green", x: 27, y: 29, size: 55, tilt: -5 },
  { face: "Cat", color: "Sky", x: 72, y: 35, size: 49, tilt: 8 },
  { face: "Round", color: "Orange", x: 51, y: 72, size: 55, tilt: -4 },
];
/** Three faces would blur at 16 or 24 pixels. */
const ONE_FRIEND: Pose[] = [{ face: "Bear", color: "Orange", x: 50, y: 50, size: 100, tilt: 0 }];

function named<T extends { name: string }>(items: T[], name: string): T {
  const item = items.find((candidate) => candidate.name === name);
  if (!item) throw new Error(`The artwork has no "${name}".`);
  return item;
}

function place({ x, y, size, tilt }: Pose, shapes: string): string {
  const transform = `translate(${x} ${y}) rotate(${tilt}) scale(${size / 48}) translate(-24 -24)`;
  return `<g transform="${transform}" stroke-linecap="round" stroke-linejoin="round">${shapes}</g>`;
}

function drawFace(pose: Pose, bodyColor: string, ink: string): string {
  const { body, fill, line } = named(art.faces, pose.face);
  return place(
    pose,
    `<path d="${body}" fill="${bodyColor}"/><path d="${fill}" fill="${ink}"/>
     <path d="${line}" fill="none" stroke="${ink}" stroke-width="${art.lineWidth}"/>`,
  );
}

/** White bodies with black features, each parted from those behind it by a black gap. */
function stencil(poses: Pose[], ink: string): string {
  const gap = (pose: Pose): string =>
    place(
      pose,
      `<path d="${named(art.faces, pose.face).body}" stroke="black" stroke-width="3.6"/>`,
    );
  const shapes = poses.map((pose) => gap(pose) + drawFace(pose, "white", ink));
  return `<mask id="stencil">${shapes.join("")}</mask>`;
}

function inColor(poses: Pose[]): string {
  const faces = poses.map((pose) => drawFace(pose, named(art.colors, pose.color).hex, art.ink));
  return `${stencil(poses, "white")}<g mask="url(#stencil)">${faces.join("")}</g>`;
}

/** Android tints these itself, and looks only at what is opaque. */
function silhouette(poses: Pose[]): string {
  return `${stencil(poses, "black")}<rect width="100" height="100" fill="white" mask="url(#stencil)"/>`;
}

// `share` is how much of the width the drawing takes. Android may crop an adaptive icon to a
// circle of 61% of its width.
const appPictures = [
  { name: "icon", pixels: 1024, share: 0.82, drawing: inColor(FRIENDS), background: PAPER },
  { name: "adaptive-icon", pixels: 1024, share: 0.5, drawing: inColor(FRIENDS) },
  { name: "adaptive-icon-monochrome", pixels: 1024, share: 0.5, drawing: silhouette(FRIENDS) },
  { name: "splash", pixels: 1024, share: 0.84, drawing: inColor(FRIENDS) },
  { name: "notification-icon", pixels: 96, share: 0.92, drawing: silhouette(ONE_FRIEND) },
  { name: "favicon", pixels: 96, share: 1, drawing: inColor(ONE_FRIEND) },
];
// For a browser's home screen, where a maskable icon may be cropped to a circle of 80%.
const sitePictures = [
  { name: "icon-192", pixels: 192, share: 0.82, drawing: inColor(FRIENDS), background: PAPER },
  { name: "icon-512", pixels: 512, share: 0.82, drawing: inColor(FRIENDS), background: PAPER },
  { name: "icon-maskable", pixels: 512, share: 0.64, drawing: inColor(FRIENDS), background: PAPER },
];
const pictures = [
  ...appPictures.map((picture) => ({ ...picture, folder: "assets" })),
  ...sitePictures.map((picture) => ({ ...picture, folder: "public" })),
];

const browser = await launchChromium();
for (const { folder, name, pixels, share, drawing, background } of pictures) {
  const side = 100 / share;
  const viewBox = [50 - side / 2, 50 - side / 2, side, side].join(" ");
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.setContent(
    `<body style="margin: 0; background: ${background ?? "none"}">
       <svg viewBox="${viewBox}" style="display: block">${drawing}</svg>
     </body>`,
  );
  await page.screenshot({
    path: join(appDir, folder, `${name}.png`),
    omitBackground: !background,
  });
}
await browser.close();
