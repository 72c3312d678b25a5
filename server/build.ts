import { cp, rm } from "node:fs/promises";
import { build } from "esbuild";
import manifest from "./package.json";

await rm("dist/migrations", { recursive: true, force: true });
await cp("src/db/migrations", "dist/migrations", { recursive: true });

await build({
  entryPoints: ["src/main.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  sourcemap: true,
  // The domain package is TypeScript source, which Node can't load.
  external: Object.keys(manifest.dependencies).filter(name => name !== "@baton/domain"),
});
