export function IncomingFileWatcher() {
  return null;
}
