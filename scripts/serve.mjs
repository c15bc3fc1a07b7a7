// Serves a folder on this machine only, as any plain static server would.
import http from "node:http";
import sirv from "sirv";

/** Resolves to the server and its address. Port 0 takes a free one. */
export async function serve(folder, port = 0) {
  const server = http.createServer(sirv(folder, { dev: true, etag: true }));
  await new Promise((resolve) => server.listen(port, "127.0.0.1", resolve));
  return { server, url: `http://127.0.0.1:${server.address().port}` };
}

if (process.argv[1] === import.meta.filename) {
  const [folder = "dist/web", port = 0] = process.argv.slice(2);
  console.log((await serve(folder, Number(port))).url);
}
