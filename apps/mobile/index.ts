import "./src/i18n/polyfills";
import "./src/services/crashes/crashReports";
import "expo-router/entry";
