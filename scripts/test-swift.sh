#!/usr/bin/env bash
# Tests the Foundation-only Swift, and parses and lints all Swift. Uses `swift` on PATH, or else
# the chroot that .ci/swift.sh installs. With --format, formats the sources first.
set -euo pipefail
cd "$(dirname "$0")/.."

if ! command -v swift >/dev/null; then
  root="${XDG_CACHE_HOME:-$HOME/.cache}/stridejar/swift"
  if [ ! -e "$root/.installed" ]; then
    echo 'swift is not on PATH. Install Swift 6, or on Debian 12 run: bash -e .ci/swift.sh' >&2
    exit 1
  fi
  unshare_command=(unshare --mount)
  [ "$(id -u)" -eq 0 ] || unshare_command=(sudo "${unshare_command[@]}")
  # The mounts are private to the new namespace and end with it.
  # shellcheck disable=SC2016
  exec "${unshare_command[@]}" bash -ec '
    root=$1 checkout=$2
    shift 2
    mkdir -p "$root/checkout"
    mount --bind "$checkout" "$root/checkout"
    mount -t proc proc "$root/proc"
    exec chroot "$root" env -i HOME=/root PATH=/usr/bin bash /checkout/scripts/test-swift.sh "$@"
  ' bash "$root" "$PWD" "$@"
fi

source_files=()
while IFS= read -r file; do
  source_files+=("$file")
done < <(find modules/stridejar-native/ios plugins targets -type f -name '*.swift' -not -path '*/.build/*')

if [ "${1:-}" = --format ]; then
  swift format --in-place "${source_files[@]}"
fi
swift format lint --strict "${source_files[@]}"

# Files that import Apple or Expo frameworks can be type-checked only by Xcode.
for file in "${source_files[@]}"; do
  swiftc -frontend -parse -swift-version 5 "$file"
done

build_directory=$(mktemp -d)
trap 'rm -rf "$build_directory"' EXIT
swift test --disable-swift-testing --package-path modules/stridejar-native/ios --scratch-path "$build_directory"
