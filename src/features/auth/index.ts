export { EMAIL_INPUT_PROPS } from './emailInputProps';
export { NotMemberScreen } from './screens/NotMemberScreen';
