import { createAction } from '@reduxjs/toolkit';

/** Every slice that holds a person's text or purchases resets itself on this action. */
export const personalDataCleared = createAction('account/personalDataCleared');
