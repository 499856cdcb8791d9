#!/bin/sh
# Installs Daybook outside the checkout, from `npm pack` and from a git URL of HEAD, and checks that each serves.
# Usage: sh scripts/check-package.sh [pack] [git]
set -eu
root=$(cd "$(dirname "$0")/.." && pwd)
work=$(mktemp -d)
server=
trap '[ -z "$server" ] || kill "$server"; rm -rf "$work"' EXIT
cd "$work"

[ $# -gt 0 ] || set -- pack git
for way in "$@"; do
  if [ "$way" = pack ]; then
    (cd "$root" && npm pack --silent --pack-destination "$work")
    source=$(ls "$work"/daybook-*.tgz)
  else
    source="git+file://$root#$(git -C "$root" rev-parse HEAD)"
  fi
  npm install --global --install-links --prefix "$work/$way" "$source"

  "$work/$way/bin/daybook" --port 0 --data "$work/$way/data" >"$work/$way.log" &
  server=$!
  until url=$(grep -o 'http://[^ ]*' "$work/$way.log"); do
    kill -0 "$server"
    sleep 1
  done
  node --input-type=module - "$url" "$work/$way/lib/node_modules/daybook/dist/web" <<'CHECK'
import assert from "node:assert";
import { readdirSync } from "node:fs";
const [url, web] = process.argv.slice(2);
const files = readdirSync(web, { recursive: true }).filter((name) => /\.(js|wasm|ttf)$/.test(name));
for (const kind of [".js", ".wasm", ".ttf"]) assert(files.some((name) => name.endsWith(kind)), `No ${kind} was packed`);
for (const path of ["", "health", ...files]) assert.equal((await fetch(`${url}/${path}`, { method: "HEAD" })).status, 200, path);
const body = JSON.stringify({ email: "owner@example.com", password: "a long password" });
const headers = { "content-type": "application/json" };
assert.equal((await fetch(`${url}/auth/register`, { method: "POST", headers, body })).status, 200);
CHECK
  "$work/$way/bin/daybook" backup "$work/$way.backup" --data "$work/$way/data"
  kill "$server"
  wait "$server"
  server=
  echo "The package from $way serves the app and the API."
done
