// expo-router tells two notes apart only if the name of their route is exactly "[id]". Without this
// layout it is "note/[id]", and navigating to another note keeps showing the first patient.
export { Slot as default } from 'expo-router';
