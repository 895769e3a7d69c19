#!/usr/bin/env bash
# Exports the browser preview as a production bundle and serves it on loopback.
# Usage: serve-preview.sh OUTPUT_DIRECTORY PORT
set -euo pipefail
output_directory=$1
port=$2
repository_directory=$(cd "$(dirname "$0")/.." && pwd)

mkdir -p "$output_directory/apps/mobile/dev"
cd "$repository_directory/apps/mobile"
cp public/* "$output_directory"
# The bundle keeps the path that Metro serves it at, so the same HTML files load either one.
EXPO_NO_TELEMETRY=1 EXPO_OFFLINE=1 npx expo export:embed --platform web --dev false \
  --entry-file dev/index.tsx --assets-dest "$output_directory" \
  --bundle-output "$output_directory/apps/mobile/dev/index.bundle"

exec "$repository_directory/servers/api/.venv/bin/python" -m http.server "$port" \
  --bind 127.0.0.1 --directory "$output_directory" 2>"$output_directory/access.log"
