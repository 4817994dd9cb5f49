import { ApiError, FailureReason } from '../api/ApiError';
import { selectIsOnline } from './network';
import { mergeQuota, selectInstallationId, selectUid } from './session';

/**
 * Calls the Cloud Function `name`, signing in as a guest first if necessary, and records the
 * `quota` in its response or error. Rejects only with an ApiError.
 */
export function callServer(name, data = {}, options = {}) {
  return async (dispatch, getState, { api }) => {
    let callerUid;
    function recordQuota(quota) {
      if (quota && selectUid(getState()) === callerUid) {
        dispatch(mergeQuota(quota));
      }
    }

    if (!selectIsOnline(getState())) {
      throw new ApiError(FailureReason.OFFLINE);
    }
    try {
      await api.session.ensureSignedIn();
      callerUid = selectUid(getState());
      const installationId = selectInstallationId(getState());
      const response = await api.callFunction(
        name,
        { ...data, installationId },
        options,
      );
      recordQuota(response?.quota);
      return response;
    } catch (error) {
      if (!selectIsOnline(getState())) {
        throw new ApiError(FailureReason.OFFLINE);
      }
      recordQuota(error.details?.quota);
      throw error instanceof ApiError
        ? error
        : new ApiError(FailureReason.UNKNOWN);
    }
  };
}
