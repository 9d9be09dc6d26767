#!/bin/sh
# Xcode build phase: adds the parts of the app bundle that depend on the build.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  # Only debug builds may use HTTP, for Metro and the development server.
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi

credentials_path="$SRCROOT/Floorwright/GoogleService-Info.plist"
if [ -f "$credentials_path" ]; then
  cp "$credentials_path" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi
