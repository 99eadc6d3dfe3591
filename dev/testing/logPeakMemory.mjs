import { writeSync } from "node:fs";
import { isMainThread } from "node:worker_threads";

// Loaded into a server's process, to whose log it adds a last line.
// Its worker threads load this too, and they start without TypeScript.
if (isMainThread)
  process.on("exit", () => {
    const peakResidentMb = process.resourceUsage().maxRSS / 1024;
    writeSync(process.stdout.fd, `${JSON.stringify({ peakResidentMb })}\n`);
  });
