import { Readable, type PassThrough } from "node:stream";
import { HOUR_MS, utcDay } from "@stomp/rules/time";
import { ZipFile } from "yazl";
import { callerOf } from "../../http/procedures";
import { spendAllowance, type RateLimit } from "../../http/rateLimit";
import { rawRoutes } from "../../http/rawRoutes";
import { listExportFiles, type ExportFile } from "./exportFiles";

const EXPORTS_PER_ATHLETE: RateLimit = {
  name: "exportsPerAthlete",
  maxCount: 10,
  windowMs: HOUR_MS,
  message: "An account can be exported at most 10 times an hour.",
};

export const exportRoutes = rawRoutes().get("/me/export", async (http) => {
  const { context } = http.var;
  const { userId } = callerOf(context);
  await spendAllowance(context, EXPORTS_PER_ATHLETE, userId);

  const archive = zipOf(await listExportFiles(context, userId));
  archive.on("error", (error) => context.logger.warn({ error }, "export broke off"));
  return http.body(Readable.toWeb(archive) as ReadableStream, 200, {
    "content-type": "application/zip",
    "content-disposition": `attachment; filename="stomp-${utcDay(context.clock.nowMs())}.zip"`,
  });
});

function zipOf(files: ExportFile[]): Readable {
  const zip = new ZipFile();
  const archive = zip.outputStream as PassThrough;
  // A file that cannot be read breaks the download, or the archive would look complete without it.
  const fail = (error: Error) => archive.destroy(error);
  for (const { path, read } of files) {
    zip.addReadStreamLazy(path, (supply) =>
      supply(null, Readable.from(read(), { objectMode: false }).on("error", fail)),
    );
  }
  zip.end();
  return archive;
}
