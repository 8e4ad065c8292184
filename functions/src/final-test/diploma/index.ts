export { findUnsupportedCharacters } from './fonts';
export { getDiplomaTitle, renderDiploma } from './renderDiploma';
