name: Android

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v4

      - uses: actions/setup-node@v4
        with:
          node-version: 22
          cache: npm

      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17

      - uses: gradle/actions/setup-gradle@v4

      - run: npm ci

      # The runner has the Android SDK, and Gradle adds the missing platform and NDK.
      - name: Build the debug APK and the unsigned release APK
        working-directory: android
        env:
          ORG_GRADLE_PROJECT_BRIM_LIMITS_URL: ${{ vars.BRIM_LIMITS_URL }}
          ORG_GRADLE_PROJECT_BRIM_PRIVACY_POLICY_URL: ${{ vars.BRIM_PRIVACY_POLICY_URL }}
          ORG_GRADLE_PROJECT_BRIM_PUBLISHER_CONTACT: ${{ vars.BRIM_PUBLISHER_CONTACT }}
        run: ./gradlew :app:assembleDebug :app:assembleRelease -PreactNativeArchitectures=arm64-v8a

      - uses: actions/upload-artifact@v4
        with:
          name: apks
          path: android/app/build/outputs/apk/**/*.apk

      # Follows the upload, so that a lint finding still leaves the APKs.
      - name: Run the JVM tests and Android lint
        working-directory: android
        run: ./gradlew :app:testDebugUnitTest :app:lintDebug -PreactNativeArchitectures=arm64-v8a

      - uses: actions/upload-artifact@v4
        if: ${{ !cancelled() }}
        with:
          name: reports
          path: android/app/build/reports
