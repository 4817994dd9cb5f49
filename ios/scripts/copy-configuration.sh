#!/bin/sh
# Bundles tolka.config.json. Debug builds use the emulators, so they build with the example values.
set -eu

source_file="$SRCROOT/../tolka.config.json"
if [ ! -f "$source_file" ]; then
  if [ "$CONFIGURATION" != Debug ]; then
    echo "error: A release build needs $source_file; see tolka.config.example.json" >&2
    exit 1
  fi
  source_file="$SRCROOT/../tolka.config.example.json"
fi
cp "$source_file" "$SCRIPT_OUTPUT_FILE_0"
