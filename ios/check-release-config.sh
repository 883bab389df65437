#!/bin/sh
# Xcode build phase. Fails a release build unless API_URL is a current HTTPS origin.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0
cd "$PROJECT_DIR/.."
env_file=${ENVFILE:-.env}

if ! echo "${API_URL:-}" | grep -Eqx 'https://[a-z0-9.-]+'; then
  echo "error: API_URL must have the form https://HOST in a release build, got '${API_URL:-}'" >&2
  exit 1
fi

# The entitlements use the build setting, and JavaScript uses the file.
if ! grep -Eqx "API_URL=[\"']?${API_URL}[\"']?" "$env_file"; then
  echo "error: the build setting API_URL=$API_URL differs from $env_file. Build again." >&2
  exit 1
fi
