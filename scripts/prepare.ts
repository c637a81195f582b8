/**
 * A package carries its built web app, so that `npx <tarball or git URL>` can serve it. For a git
 * URL npm runs no script but "prepare". pnpm runs it after each install too, which needs no build.
 */
const installer = process.env.npm_execpath ?? '';

if (!/pnpm[^/\\]*$/.test(installer) || process.env.npm_command === 'pack') void import('./build');
