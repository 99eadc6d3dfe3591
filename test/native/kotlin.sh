#!/usr/bin/env bash
# Lints all Kotlin, then compiles and tests the part that needs no Android SDK.
# Run it in a conda environment that has kotlin and ktlint, as .ci/run does.
set -euo pipefail
cd "$(dirname "$0")/../.."

ktlint --relative 'apps/wear/**/*.kt' 'apps/wear/**/*.kts' 'apps/phone/modules/**/*.kt' '!**/build/**'

classes=$(mktemp -d)
trap 'rm -r "$classes"' EXIT
assertions=$(find "$CONDA_PREFIX" -name kotlin-test.jar -print -quit)
kotlinc -Werror -classpath "$assertions" -d "$classes" apps/wear/core/src
kotlin -classpath "$classes:$assertions" app.stomp.wear.core.WatchTestKt
