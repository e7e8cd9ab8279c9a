import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

/** Runs `commands` until Ctrl-C or until one of them ends, then exits the process. */
export function runProcesses(commands: ConcurrentlyCommandInput[]): void {
  const { result } = concurrently(commands, {
    killOthersOn: ['success', 'failure'],
    prefixColors: ['auto'],
    padPrefix: true,
  });
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}
