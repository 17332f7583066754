package httpapi

import (
	"context"

	"dunlin/server/api"
	"dunlin/server/internal/platform/sliceutil"
	"dunlin/server/internal/triage"
)

type triageHandler struct {
	triage *triage.Service
}

func (handler triageHandler) RequestTriage(ctx context.Context, request api.RequestTriageRequestObject) (api.RequestTriageResponseObject, error) {
	return api.RequestTriage204Response{}, handler.triage.RequestTriage(ctx, getUserID(ctx), request.ID)
}

func (handler triageHandler) ListSortingRules(ctx context.Context, _ api.ListSortingRulesRequestObject) (api.ListSortingRulesResponseObject, error) {
	rules, err := handler.triage.ListSortingRules(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListSortingRules200JSONResponse{Items: sliceutil.Map(rules, convertSortingRule)}, nil
}

func (handler triageHandler) SaveSortingRule(ctx context.Context, request api.SaveSortingRuleRequestObject) (api.SaveSortingRuleResponseObject, error) {
	rule, err := handler.triage.SaveSortingRule(ctx, getUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.SaveSortingRule200JSONResponse(convertSortingRule(rule)), nil
}

func (handler triageHandler) DeleteSortingRule(ctx context.Context, request api.DeleteSortingRuleRequestObject) (api.DeleteSortingRuleResponseObject, error) {
	return api.DeleteSortingRule204Response{}, handler.triage.DeleteSortingRule(ctx, getUserID(ctx), request.ID)
}

func convertSortingRule(source triage.SortingRule) api.SortingRule {
	return api.SortingRule{
		ID:            source.ID,
		TeamID:        source.TeamID,
		SenderAddress: source.SenderAddress,
		Category:      omitZero(api.Category(source.Category)),
		Priority:      omitZero(api.Priority(source.Priority)),
	}
}
