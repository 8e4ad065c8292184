export { deleteAccount } from './deleteAccount';
export { deleteChild } from './deleteChild';
export { requestResetCode } from './password-reset/requestResetCode';
export { resetPassword } from './password-reset/resetPassword';
export { sendResetCode } from './password-reset/sendResetCode';
export { verifyResetCode } from './password-reset/verifyResetCode';
export { listStaff, setRole } from './roles';
export { updateDisplayName } from './updateDisplayName';
export { sweepDeletedMedia } from './mediaDeletion';
