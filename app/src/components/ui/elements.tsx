// What the shared parts are drawn with. A browser has lighter twins, which Metro finds only if both end in .tsx.
export { KeyboardAvoidingView, Text, View } from 'react-native';
