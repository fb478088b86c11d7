package httpapi

import "context"

func (h handlers) CreateJourney(
	ctx context.Context,
	request CreateJourneyRequestObject,
) (CreateJourneyResponseObject, error) {
	journey, err := h.Journeys.CreateJourney(ctx, getSession(ctx), *request.Body)
	return CreateJourney200JSONResponse(journey), err
}

func (h handlers) GetJourney(ctx context.Context, _ GetJourneyRequestObject) (GetJourneyResponseObject, error) {
	journey, err := h.Journeys.GetJourney(ctx, getSession(ctx))
	return GetJourney200JSONResponse(journey), err
}

func (h handlers) UploadTaps(ctx context.Context, request UploadTapsRequestObject) (UploadTapsResponseObject, error) {
	result, err := h.Journeys.UploadTaps(ctx, getSession(ctx), *request.Body)
	return UploadTaps200JSONResponse(result), err
}
