import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { compileFunction } from 'node:vm';
import { getGlobalLiteRtPromise, type LiteRt, loadLiteRt, Tensor } from '@litertjs/core';
import { locate } from './weights';

/** Takes a square picture as interleaved RGB, and gives the model's outputs in their order. */
export type LiteModel = (rgb: Float32Array<ArrayBuffer>) => Promise<Float32Array[]>;

/** LiteRT.js expects a web worker, so it is lent a worker's globals while it starts. */
async function startRuntime(source: string, loader: string): Promise<LiteRt> {
  const evaluate = compileFunction(`${source}; return ModuleFactory;`, ['require', '__dirname', '__filename']);
  const create = evaluate(createRequire(loader), dirname(loader), loader) as (settings: object) => unknown;
  const worker = { self: { ModuleFactory: () => create({ printErr: () => {} }) }, importScripts: () => {} };
  Object.assign(globalThis, worker);
  // It also warns that it finds no WebGPU, and has no setting to skip the search.
  const { warn } = console;
  console.warn = () => {};
  try {
    return await loadLiteRt(loader);
  } finally {
    console.warn = warn;
    for (const name of Object.keys(worker)) Reflect.deleteProperty(globalThis, name);
  }
}

export async function loadLiteModel(bytes: Uint8Array): Promise<LiteModel> {
  const loader = locate('@litertjs/core/wasm/litert_wasm_compat_internal.js');
  const source = await readFile(loader, 'utf8');
  const runtime = await (getGlobalLiteRtPromise() ?? startRuntime(source, loader));
  const model = await runtime.loadAndCompile(bytes, { accelerator: 'wasm' });
  const { shape } = model.getInputDetails()[0];
  return async (rgb) => {
    const input = new Tensor(rgb, shape);
    const outputs = await model.run(input).finally(() => input.delete());
    const values = outputs.map((output) => Float32Array.from(output.toTypedArray()));
    for (const output of outputs) output.delete();
    return values;
  };
}
