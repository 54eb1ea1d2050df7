import { build } from 'esbuild';
import { dependencies } from '../functions/package.json';

/** Bundles `entryFile` with the domain code. The dependencies of functions/ stay external. */
export async function bundleFunctions(entryFile: string, outputFile: string): Promise<void> {
  await build({
    entryPoints: [entryFile],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
}
