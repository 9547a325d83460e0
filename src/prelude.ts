// Each entry imports this first: style sheets are parsed as their modules load, so the themes must exist by then.
import "@expo/metro-runtime";
import "expo-router/build/fast-refresh";
import "./styles/register";
