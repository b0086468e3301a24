import "./src/i18n/polyfills";
import "expo-router/entry";
