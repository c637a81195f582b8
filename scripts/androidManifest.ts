/** The permissions that a build ends up with once the manifests are merged. */
export function permissionsOf(manifests: readonly string[]): string[] {
  const tags = manifests.flatMap(
    (xml) => xml.replace(/<!--.*?-->/gs, '').match(/<uses-permission[^>]*>/g) ?? []
  );
  const nameOf = (tag: string) => /android:name="([^"]*)"/.exec(tag)?.[1] ?? tag;
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name));
}

/** Android backs an app's data up to the cloud unless its manifest says not to. */
export function forbidsBackup(manifest: string): boolean {
  return manifest.includes('android:allowBackup="false"');
}
