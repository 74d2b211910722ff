import { execSync } from 'node:child_process';

export const PORTS = { app: 4731, radar: 4732 };

export const urlOf = (port: number): string => `http://127.0.0.1:${port}`;

export const launchOptions = {
  executablePath:
    process.env.CHROMIUM ?? execSync('command -v chromium || command -v google-chrome').toString().trim(),
  // Software WebGL, for machines with no graphics card.
  args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
};
