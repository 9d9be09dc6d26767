#!/usr/bin/env bash
# Checks the Android and iOS projects as far as that is possible without their SDKs.
set -euo pipefail
cd "$(dirname "$0")/.."
export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

echo 'Project files, permissions and autolinking'
node --test --test-reporter=spec scripts/nativeProjects.test.js
npx expo-modules-autolinking verify

echo 'Codegen'
if ! npx react-native codegen --platform all --outputPath "$output_directory/codegen" >"$output_directory/codegen.log"; then
  cat "$output_directory/codegen.log"
  exit 1
fi

case "$(uname -sm)" in
  Darwin*) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  'Linux x86_64') hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
  *) hermesc= ;;
esac

for platform in android ios; do
  echo "Release bundle for $platform"
  bundle_path="$output_directory/$platform.bundle"
  # Gradle and Xcode bundle with this same command.
  npx expo export:embed --platform "$platform" --dev false --entry-file index.js \
    --bundle-output "$bundle_path" --sourcemap-output "$bundle_path.map"
  node scripts/checkBundleSources.js "$bundle_path.map"
  if [ -n "$hermesc" ]; then
    "$hermesc" -O -w -emit-binary -out "$bundle_path.hbc" "$bundle_path"
  else
    echo "Skipped bytecode compilation: hermesc has no build for $(uname -sm)"
  fi
done
