import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join, sep } from 'node:path';
import type * as Tensorflow from '@tensorflow/tfjs-core';
import type * as HumanLibrary from '@vladmandic/human';
import type { Sharp } from 'sharp';

export interface Face {
  /** From the middle of the picture, as shares of its longer side. */
  x: number;
  y: number;
  width: number;
  /** In degrees: to the person's own left, and upwards. */
  yaw: number;
  pitch: number;
  /** From 0 to 1: how unlike a print or a screen it looks. */
  realness: number;
  descriptor: number[];
}

export interface FaceModels {
  /** Largest first. */
  find(picture: Sharp): Promise<Face[]>;
  /** From 0 to 1. */
  likeness(first: Face, second: Face): number;
}

const SIDE = 640;
const require = createRequire(import.meta.url);
const degrees = (radians = 0): number => (radians * 180) / Math.PI;

function loadModelsFrom(folder: string): void {
  const { io }: typeof Tensorflow = require('@tensorflow/tfjs-core');
  io.registerLoadRouter((url) => ({
    async load() {
      const path = join(folder, basename(String(url), '.json'));
      const weights = new Uint8Array(await readFile(`${path}.bin`)).buffer;
      const model = JSON.parse(await readFile(`${path}.json`, 'utf8'));
      return io.getModelArtifactsForJSON(model, async (list) => [io.getWeightSpecs(list), weights]);
    },
  }));
}

export async function loadFaceModels(): Promise<FaceModels> {
  // The package documents its WebAssembly build, but its export map has a fault that hides it.
  const builds = dirname(require.resolve('@vladmandic/human'));
  const { Human }: typeof HumanLibrary = require(join(builds, 'human.node-wasm.js'));
  loadModelsFrom(join(builds, '../models'));

  const off = { enabled: false };
  const human = new Human({
    backend: 'wasm',
    wasmPath: dirname(require.resolve('@tensorflow/tfjs-backend-wasm')) + sep,
    modelBasePath: 'file://',
    // The library is made for video, and would answer for a picture from the one before it.
    cacheSensitivity: 0,
    face: {
      detector: { maxDetected: 3, minConfidence: 0.4, rotation: true },
      antispoof: { enabled: true },
      iris: off,
      emotion: off,
    },
    filter: off,
    body: off,
    hand: off,
    gesture: off,
  });
  await human.load();

  return {
    async find(picture) {
      const pixels = await picture
        .resize(SIDE, SIDE, { fit: 'contain' })
        .toColourspace('srgb')
        .raw()
        .toBuffer();
      const input = human.tf.tensor4d(pixels, [1, SIDE, SIDE, 3], 'float32');
      const { face: found, error } = await human.detect(input).finally(() => input.dispose());
      if (error) throw new Error(error);
      return found
        .map(({ boxRaw: [left, top, width, height], rotation, real = 0, embedding = [] }) => ({
          x: left + width / 2 - 0.5,
          y: top + height / 2 - 0.5,
          width,
          yaw: -degrees(rotation?.angle.yaw),
          pitch: -degrees(rotation?.angle.pitch),
          realness: real,
          descriptor: embedding,
        }))
        .filter(({ descriptor }) => descriptor.length > 0)
        .sort((first, second) => second.width - first.width);
    },
    likeness: (first, second) => human.match.similarity(first.descriptor, second.descriptor),
  };
}
