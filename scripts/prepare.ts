/**
 * A package carries its built web app, so that `npx <tarball or git URL>` can serve it. For a git
 * URL npm runs no script but "prepare". pnpm runs it after each install too, which needs no build.
 */
const { npm_execpath: installer = '', npm_command: command } = process.env;

if (!/pnpm[^/\\]*$/.test(installer) || command === 'pack') void import('./build');
