#!/usr/bin/env bash
# The native checks that need no phone SDK: both native projects generate, both production bundles
# build, and neither bundle holds development code.
set -euo pipefail
cd "$(dirname "$0")/.."
export CI=1 EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1
export EXPO_PUBLIC_API_URL=${EXPO_PUBLIC_API_URL:-https://api.sahul.example}

temporary_directory=$(mktemp -d)
trap 'rm -rf "$temporary_directory"' EXIT
project_copy=$temporary_directory/project
export_directory=$temporary_directory/export

# Prebuild rewrites package.json and adds android/ and ios/, so it runs in a copy.
mkdir "$project_copy"
cp -R app.config.js config index.js package.json src "$project_copy"
ln -s "$PWD/node_modules" "$project_copy/node_modules"
(cd "$project_copy" && npx expo prebuild --no-install)

# The Hermes compiler has no build for Linux on Arm.
npx expo export --platform android --platform ios --no-bytecode --source-maps \
  --output-dir "$export_directory"

for platform in android ios; do
  bundle_directory=$export_directory/_expo/static/js/$platform
  grep -q '"/src/services/deviceServices.js"' "$bundle_directory"/*.map || {
    echo "The $platform source map does not list the production services." >&2
    exit 1
  }
  if grep -Eo '"/(dev|test)/[^"]+\.js(on)?"' "$bundle_directory"/*.map ||
    grep -Eo 'fake-receipt|fake-push|sahul\.dev\.|/dev/sms|[Tt]est login' "$bundle_directory"/*.js; then
    echo "The $platform bundle holds the development code listed above." >&2
    exit 1
  fi
done
echo "Native checks passed."
