import { createHash } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { licencesOf } from './licences.js';
import { install, readJson, root, run } from './project.js';

const NOT_SOURCE = /^(\..*|node_modules|dist|test|ios|android)$|\.test\.tsx?$/;
/** The CommonJS packages in the bundle load Node's modules with this. */
const REQUIRE =
  "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);";
const COMPRESSIBLE = /\.(html|js|css|json|wasm|ttf|svg)$/;

/** @type {(path: string) => string[]} */
const sourceFiles = (path) =>
  statSync(join(root, path)).isDirectory()
    ? readdirSync(join(root, path)).flatMap((name) => (NOT_SOURCE.test(name) ? [] : sourceFiles(join(path, name))))
    : [path];

/**
 * Runs `build` unless `output` is there and was built from sources with these sizes and times.
 * @type {(output: string, sources: string[], build: () => Promise<void>) => Promise<void>}
 */
async function unlessUnchanged(output, sources, build) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(sourceFiles)) {
    const { size, mtimeMs } = statSync(join(root, file));
    hash.update(`${file} ${size} ${mtimeMs}\n`);
  }
  const fingerprint = hash.digest('hex');
  const stamp = join(root, 'node_modules/.cache/tryon', `${basename(output)}.stamp`);
  if (existsSync(join(root, output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  rmSync(stamp, { force: true });
  await build();
  mkdirSync(join(stamp, '..'), { recursive: true });
  writeFileSync(stamp, fingerprint);
}

/**
 * Bundles server, engine and contract into dist/, with their packages: a thousand small files take seconds to load.
 * @type {() => Promise<void>}
 */
export async function buildServer() {
  install();
  await unlessUnchanged('dist/onnxruntime', ['node_modules/onnxruntime-node/package.json'], copyOnnxRuntime);
  const sources = ['server', 'engine', 'contract', 'scripts', 'package.json', 'package-lock.json'];
  await unlessUnchanged('dist/cli.js', sources, async () => {
    const { build, stop } = await import('esbuild');
    const { metafile } = await build({
      absWorkingDir: root,
      entryPoints: ['server/cli.ts', ...sourceFiles('server').filter((file) => file.endsWith('-worker.ts'))],
      entryNames: '[name]',
      outdir: 'dist',
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      // These load files of their own: native code, WebAssembly, weights or a thread's script.
      external: Object.keys(readJson('package.json').dependencies),
      banner: { js: REQUIRE },
      metafile: true,
      plugins: [useCopiedOnnxRuntime, spellOutSpreads],
    }).catch(() => process.exit(1));
    await stop();
    writeFileSync(join(root, 'dist/LICENSES.txt'), licencesOf(Object.keys(metafile.inputs)));
  });
}

/**
 * On Linux, installing onnxruntime-node downloads CUDA from outside npm, and fails without it. Only this
 * checkout's .npmrc can stop that, so the package carries the CPU runtime instead of depending on it.
 * @type {() => Promise<void>}
 */
async function copyOnnxRuntime() {
  const copy = join(root, 'dist/onnxruntime');
  rmSync(copy, { recursive: true, force: true });
  for (const part of ['dist', 'bin', 'package.json']) {
    cpSync(join(root, 'node_modules/onnxruntime-node', part), join(copy, part), { recursive: true });
  }
}

/** @type {import('esbuild').Plugin} */
const useCopiedOnnxRuntime = {
  name: 'onnxruntime',
  setup(build) {
    build.onResolve({ filter: /^onnxruntime-node$/ }, () => ({ path: './onnxruntime/dist/index.js', external: true }));
  },
};

/**
 * Node 20 gives each spread object a shape of its own, which keeps throwing away the engine's optimised loops.
 * @type {import('esbuild').Plugin}
 */
const spellOutSpreads = {
  name: 'spreads',
  setup({ onLoad, esbuild }) {
    onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      if (!path.startsWith(join(root, 'engine'))) return undefined;
      const supported = { 'object-rest-spread': false };
      return { contents: (await esbuild.transform(readFileSync(path), { loader: 'ts', supported })).code };
    });
  },
};

/**
 * Exports the web app into app/dist, with a compressed twin of each file for the server to send.
 * @type {() => Promise<void>}
 */
export async function buildWebApp() {
  install();
  await unlessUnchanged('app/dist/index.html.br', ['app', 'contract', 'package-lock.json'], async () => {
    console.error('Building the web app…');
    run('npm run export:web -w app');
    const files = readdirSync(join(root, 'app/dist'), { recursive: true, encoding: 'utf8' });
    await Promise.all(
      files.filter((file) => COMPRESSIBLE.test(file)).map((file) => compress(join(root, 'app/dist', file))),
    );
  });
}

/** @type {(path: string) => Promise<void>} */
async function compress(path) {
  const bytes = readFileSync(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
  await writeFile(
    `${path}.br`,
    await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 7 } }),
  );
}
