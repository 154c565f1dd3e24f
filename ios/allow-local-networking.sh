#!/bin/sh
# Xcode build phase. Debug builds reach Metro and the development server over plain HTTP, so they
# get an App Transport Security exception that the Info.plist of a release never has.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$plist"
  plutil -replace NSLocalNetworkUsageDescription -string "Connects to the development server." "$plist"
fi
