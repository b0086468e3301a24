/** npm passes a stop signal only as far as the shell that it runs a command in, so stop when that shell has gone. */
export function stopWithShell(): void {
  const shell = process.ppid;
  setInterval(() => process.ppid !== shell && process.kill(process.pid), 500).unref();
}
