/** The two icon fonts, as components that take a `name`, a `size` and a `color`. */
export { default as FontAwesome } from '@expo/vector-icons/FontAwesome';
export { default as Ionicons } from '@expo/vector-icons/Ionicons';
