#!/bin/sh
# Info.plist allows HTTPS only. A debug build also needs Metro and a server on the local network.
set -e
[ "$CONFIGURATION" = Debug ] || exit 0

plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$plist"

# React Native reads ENTRY_FILE only when it bundles, so the app asks Metro for it by name.
entry="${ENTRY_FILE:-index.js}"
plutil -replace KokomaruEntryModule -string "${entry%.*}" "$plist"
