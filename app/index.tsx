export { NoteListScreen as default } from '../src/note-list/NoteListScreen';
