/** Prints one finding. A failed one fails the script, once all have been printed. */
export function report(isMet: boolean, finding: string): void {
  console.log(`${isMet ? 'ok  ' : 'FAIL'} ${finding}`);
  if (!isMet) process.exitCode = 1;
}

export function reportSize(what: string, bytes: number, budgetKb: number): void {
  report(
    bytes > 0 && bytes <= budgetKb * 1000,
    `${what}: ${Math.round(bytes / 1000)} of ${budgetKb} kB`
  );
}
