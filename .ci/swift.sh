# shellcheck shell=bash
# Sourced by .ci/run. Debian 12 has no Swift 6, so this installs Debian 13's in a chroot, where
# scripts/test-swift.sh finds it. Has no effect if `swift` is on PATH or the chroot is complete.

install_swift() {
  local root="${XDG_CACHE_HOME:-$HOME/.cache}/stridejar/swift"
  if command -v swift >/dev/null || [ -e "$root/.installed" ]; then
    return 0
  fi

  local sudo=() mirror
  [ "$(id -u)" -eq 0 ] || sudo=(sudo)

  "${sudo[@]}" apt-get update -qq
  command -v debootstrap >/dev/null || "${sudo[@]}" apt-get install -y -qq debootstrap
  # shellcheck disable=SC2016 # apt-get expands $(REPO_URI).
  mirror=$(apt-get indextargets --format '$(REPO_URI)' 'Label: Debian' 'Identifier: Packages' | sed -n 1p)

  # debootstrap cannot resume an interrupted installation.
  "${sudo[@]}" rm -rf --one-file-system "$root"
  mkdir -p "$(dirname "$root")"
  "${sudo[@]}" debootstrap --variant=minbase trixie "$root" "$mirror"
  "${sudo[@]}" chroot "$root" env DEBIAN_FRONTEND=noninteractive \
    apt-get install -y -qq --no-install-recommends swiftlang swiftlang-dev libc6-dev libstdc++-14-dev
  "${sudo[@]}" chroot "$root" apt-get clean
  "${sudo[@]}" touch "$root/.installed"
}

install_swift
