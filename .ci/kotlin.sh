# shellcheck shell=bash
# Installs what scripts/test-kotlin.sh needs: Java, JUnit and Gson from Debian, and Kotlin and
# ktlint from conda-forge, because Debian's Kotlin is too old. Sourced by .ci/run; idempotent.

install_kotlin_toolchain() {
  local toolchain_directory="${XDG_CACHE_HOME:-$HOME/.cache}/stridejar/kotlin"

  if ! command -v java >/dev/null || [ ! -f /usr/share/java/junit4.jar ] ||
    [ ! -f /usr/share/java/gson.jar ]; then
    apt-get update -qq
    DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends \
      default-jre-headless junit4 libgoogle-gson-java
  fi

  if [ ! -x "$toolchain_directory/libexec/kotlin/bin/kotlinc" ] ||
    [ ! -f "$toolchain_directory/libexec/ktlint/ktlint-cli-all.jar" ]; then
    micromamba create --yes --quiet --prefix "$toolchain_directory" \
      --override-channels --channel conda-forge kotlin=2.1.20 ktlint=1.8.0
  fi
}

install_kotlin_toolchain
