import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import { build, stop } from 'esbuild';
import type { FastifyInstance } from 'fastify';
import { type Colors, darkColors, lightColors } from '../../src/theme/colors';

const PAGE = join(__dirname, 'page');

const variablesOf = (colors: Colors) =>
  `:root{${Object.entries(colors)
    .map(([role, color]) => `--${role}:${color}`)
    .join(';')}}`;

const buildStyles = async () =>
  `${variablesOf(lightColors)}@media(prefers-color-scheme:dark){${variablesOf(darkColors)}}\n` +
  (await readFile(join(PAGE, 'page.css'), 'utf8'));

/** On first use, so that the server needs no build step and starts no later. */
async function buildScript(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(PAGE, 'main.tsx')],
    bundle: true,
    minify: true,
    write: false,
  });
  await stop();
  return outputFiles[0].text;
}

/** The page holds no data. All that it shows comes from /operator, behind the token. */
export async function adminRoutes(app: FastifyInstance): Promise<void> {
  const self = ["'self'"];
  const none = ["'none'"];
  await app.register(helmet, {
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: self,
        imgSrc: ['data:'],
        baseUri: none,
        formAction: none,
        frameAncestors: none,
      },
    },
  });

  function serve(path: string, type: string, make: () => Promise<string>) {
    let made: Promise<string> | undefined;
    app.get(path, { schema: { hide: true } }, async (_, reply) => {
      const text = await (made ??= make());
      return reply.type(`${type}; charset=utf-8`).header('cache-control', 'no-cache').send(text);
    });
  }
  serve('/admin', 'text/html', () => readFile(join(PAGE, 'index.html'), 'utf8'));
  serve('/admin/page.css', 'text/css', buildStyles);
  serve('/admin/page.js', 'text/javascript', buildScript);
  // The page's links are relative, so that it also works under a proxy's prefix.
  app.get('/admin/', { schema: { hide: true } }, (_, reply) => reply.redirect('../admin'));
}
