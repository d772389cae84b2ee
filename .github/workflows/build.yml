name: Build

# Never on a pull request, whose code could read the signing key.
on:
  push:
    tags: ['v*']
  workflow_dispatch:

permissions:
  contents: read

env:
  EXPO_NO_TELEMETRY: 1

jobs:
  android:
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@9c091bb21b7c1c1d1991bb908d89e4e9dddfe3e0 # v7.0.0
        with:
          persist-credentials: false
      - uses: jdx/mise-action@e6a8b3978addb5a52f2b4cd9d91eafa7f0ab959d # v4.2.0
      - run: npm ci
      - run: npx expo prebuild --platform android --no-install
        working-directory: apps/mobile
      - name: Build the signed APK
        working-directory: apps/mobile/android
        env:
          KEYSTORE_BASE64: ${{ secrets.WORK_HOURS_KEYSTORE_BASE64 }}
          WORK_HOURS_KEYSTORE: ${{ runner.temp }}/release.p12
          WORK_HOURS_KEYSTORE_PASSWORD: ${{ secrets.WORK_HOURS_KEYSTORE_PASSWORD }}
          WORK_HOURS_KEY_ALIAS: ${{ secrets.WORK_HOURS_KEY_ALIAS }}
        run: |
          if [ -z "$KEYSTORE_BASE64" ]; then
            echo "::error::Add the signing key to the repository's secrets. See docs/building.md."
            exit 1
          fi
          trap 'rm -f "$WORK_HOURS_KEYSTORE"' EXIT
          base64 --decode <<< "$KEYSTORE_BASE64" > "$WORK_HOURS_KEYSTORE"
          ./gradlew :app:assembleRelease --no-daemon \
            -Dorg.gradle.jvmargs='-Xmx4g -XX:MaxMetaspaceSize=1g' \
            -PreactNativeArchitectures=arm64-v8a,armeabi-v7a
      - uses: actions/upload-artifact@043fb46d1a93c77aae656e7c1c64a875d1fc6a0a # v7.0.1
        with:
          name: work-hours-android
          path: apps/mobile/android/app/build/outputs/apk/release/app-release.apk
          if-no-files-found: error

  ios:
    # Expo 57 needs Xcode 26.4 or later, which older images lack.
    runs-on: macos-26
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@9c091bb21b7c1c1d1991bb908d89e4e9dddfe3e0 # v7.0.0
        with:
          persist-credentials: false
      - uses: jdx/mise-action@e6a8b3978addb5a52f2b4cd9d91eafa7f0ab959d # v4.2.0
      - run: npm ci
      - run: npx expo prebuild --platform ios --no-install
        working-directory: apps/mobile
      - run: pod install
        working-directory: apps/mobile/ios
      - name: Build the unsigned app
        working-directory: apps/mobile/ios
        run: |
          xcodebuild archive -workspace WorkHours.xcworkspace -scheme WorkHours \
            -configuration Release -destination 'generic/platform=iOS' \
            -archivePath "$RUNNER_TEMP/WorkHours.xcarchive" CODE_SIGNING_ALLOWED=NO
      - name: Pack it as an IPA
        working-directory: ${{ runner.temp }}
        run: |
          mv WorkHours.xcarchive/Products/Applications Payload
          zip -qry WorkHours-unsigned.ipa Payload
      - uses: actions/upload-artifact@043fb46d1a93c77aae656e7c1c64a875d1fc6a0a # v7.0.1
        with:
          name: work-hours-ios-unsigned
          path: ${{ runner.temp }}/WorkHours-unsigned.ipa
          if-no-files-found: error
