// Runs a command with a scratch PostgreSQL at TEST_DATABASE_URL and a scratch SeaweedFS at TEST_S3_URL:
//   node scripts/with-services.js npx vitest run server
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, mkdirSync, mkdtempSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { attempt, run } from './project.js';

const START_LIMIT_MS = 90_000;
const [KEY, SECRET] = ['test', 'test-secret'];
/** PostgreSQL will not run as root. */
const unprivileged = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : {};

const programs = process.env.SERVICES_DIR ?? join(tmpdir(), 'tryon-services');
if (!existsSync(join(programs, 'bin/weed'))) {
  run(`micromamba create -y -q -p "${programs}" -c conda-forge postgresql seaweedfs`);
}
const scratch = mkdtempSync(join(tmpdir(), 'tryon-services-'));
chmodSync(scratch, 0o777);
const log = openSync(join(scratch, 'log'), 'a');

/** @type {import('node:child_process').ChildProcess[]} */
const running = [];
/** @type {(program: string, args: string[]) => void} */
const start = (program, args) =>
  void running.push(
    spawn(join(programs, 'bin', program), args, { cwd: scratch, stdio: ['ignore', log, log], ...unprivileged }),
  );

/** @type {(count: number) => Promise<number[]>} */
async function freePorts(count) {
  const probes = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(probes.map((probe) => once(probe, 'listening')));
  const ports = probes.map((probe) => /** @type {import('node:net').AddressInfo} */ (probe.address()).port);
  await Promise.all(probes.map((probe) => once(probe.close(), 'close')));
  return ports;
}

/** @type {(check: () => Promise<boolean>) => Promise<void>} */
async function until(check) {
  for (const deadline = Date.now() + START_LIMIT_MS; Date.now() < deadline; await sleep(250)) {
    if (await check().catch(() => false)) return;
  }
  throw new Error(`A service did not start:\n${readFileSync(join(scratch, 'log'), 'utf8').slice(-4000)}`);
}

/** @type {(port: number) => Promise<string>} */
async function startPostgres(port) {
  const options = { cwd: scratch, ...unprivileged };
  const setUp = ['-D', 'postgres', '-U', 'test', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'];
  execFileSync(join(programs, 'bin/initdb'), setUp, options);
  start('postgres', ['-D', 'postgres', '-h', '127.0.0.1', '-p', `${port}`, '-k', '', '-N', '300', '-F']);
  await until(async () =>
    Boolean(execFileSync(join(programs, 'bin/pg_isready'), ['-h', '127.0.0.1', '-p', `${port}`], options)),
  );
  return `postgres://test@127.0.0.1:${port}/postgres`;
}

/** @type {(ports: number[]) => Promise<string>} */
async function startSeaweed(ports) {
  const identity = { name: 'test', credentials: [{ accessKey: KEY, secretKey: SECRET }], actions: ['Admin'] };
  writeFileSync(join(scratch, 's3.json'), JSON.stringify({ identities: [identity] }));
  mkdirSync(join(scratch, 'seaweed'));
  chmodSync(join(scratch, 'seaweed'), 0o777);
  start('weed', [
    ...'server -dir=seaweed -ip=127.0.0.1 -master.telemetry=false -master.volumeSizeLimitMB=256'.split(' '),
    ...'-volume.max=16 -volume.minFreeSpace=100MiB -s3 -s3.config=s3.json -s3.port.iceberg=0'.split(' '),
    ...['s3', 'master', 'volume', 'filer'].flatMap((part, index) => [
      `-${part}.port=${ports[2 * index]}`,
      `-${part}.port.grpc=${ports[2 * index + 1]}`,
    ]),
  ]);
  const bucket = `127.0.0.1:${ports[0]}/tryon`;
  const client = new AwsClient({ accessKeyId: KEY, secretAccessKey: SECRET, service: 's3', retries: 0 });
  await until(async () => {
    await client.fetch(`http://${bucket}`, { method: 'PUT' });
    return (await client.fetch(`http://${bucket}/ready`, { method: 'PUT', body: 'yes' })).ok;
  });
  return `http://${KEY}:${SECRET}@${bucket}`;
}

try {
  const [postgresPort, ...seaweedPorts] = await freePorts(9);
  const [TEST_S3_URL, TEST_DATABASE_URL] = await Promise.all([startSeaweed(seaweedPorts), startPostgres(postgresPort)]);
  process.exitCode = attempt(process.argv.slice(2).join(' '), { TEST_DATABASE_URL, TEST_S3_URL }) ? 0 : 1;
} finally {
  await Promise.all(running.map((service) => service.kill('SIGQUIT') && once(service, 'exit')));
  rmSync(scratch, { recursive: true, force: true });
}
