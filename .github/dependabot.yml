version: 2
updates:
  - package-ecosystem: npm
    directory: /
    schedule:
      interval: weekly
    groups:
      react-native:
        patterns: [react, react-dom, react-test-renderer, react-native, '@react-native/*']
      firebase:
        patterns: ['firebase*', '@firebase/*']
      compatible:
        update-types: [minor, patch]
    ignore:
      # 0.22 breaks react-native-reanimated 4.7.
      - dependency-name: react-native-web
        versions: ['>=0.22']
  - package-ecosystem: bundler
    directory: /
    schedule:
      interval: weekly
  - package-ecosystem: github-actions
    directory: /
    schedule:
      interval: weekly
