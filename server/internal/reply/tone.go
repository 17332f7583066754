package reply

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"dunlin/server/api"
	"dunlin/server/internal/ai"
	"dunlin/server/internal/mail/quote"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
)

const maxToneSampleCount = 30

// ToneSample is a sent email that the user may pick to teach their tone.
type ToneSample struct {
	Message model.Message
	// Text is the body without what other people wrote.
	Text string
}

// ListToneSamples returns recent sent mail. Shared mailboxes are left out, since teammates write there too.
func (service *Service) ListToneSamples(ctx context.Context, userID uuid.UUID) ([]ToneSample, error) {
	db := service.DB.WithContext(ctx)
	mailboxIDs := model.QueryAccessibleMailboxes(db, userID).Where("team_id IS NULL AND ai_enabled").Select("id")
	// Starting from the newest threads uses their index; messages have none by mailbox and time.
	threadIDs := db.Model(&model.Thread{}).Where("mailbox_id IN (?) AND has_outgoing", mailboxIDs).
		Order("listed_at DESC").Limit(maxToneSampleCount).Select("id")
	var messages []model.Message
	err := db.Where("thread_id IN (?) AND direction = ? AND NOT is_automatic", threadIDs, model.DirectionOut).
		Order("sent_at DESC").Limit(maxToneSampleCount).Find(&messages).Error
	if err != nil {
		return nil, fmt.Errorf("list sent messages of user %s: %w", userID, err)
	}

	var samples []ToneSample
	for _, message := range messages {
		if text := getSampleText(quote.GetVisibleText(message.BodyText, message.BodyHTML), ai.MaxInputLength); text != "" {
			samples = append(samples, ToneSample{Message: message, Text: text})
		}
	}
	return samples, nil
}

// LearnTone replaces the user's tone profile with a description of samples, which are not stored.
func (service *Service) LearnTone(ctx context.Context, userID uuid.UUID, samples []string) (model.User, error) {
	var texts []string
	for _, sample := range samples {
		if text := getSampleText(sample, ai.MaxInputLength/len(samples)); text != "" {
			texts = append(texts, text)
		}
	}
	if len(texts) == 0 {
		return model.User{}, apperror.NewInvalidField("samples", api.ErrorCodeRequired, "every sample is blank")
	}
	db := service.DB.WithContext(ctx)
	user, err := model.FindUser(db, userID)
	if err != nil {
		return model.User{}, err
	}

	toneProfile, err := service.provider.DescribeTone(ctx, ai.ToneRequest{Locale: user.Locale, Samples: texts})
	if err != nil {
		return model.User{}, service.reportModelFailure(ctx, err)
	}
	// The account may have been deleted during the model call.
	err = db.Model(&user).Where("deletion_requested_at IS NULL").Update("tone_profile", toneProfile).Error
	if err != nil {
		return model.User{}, fmt.Errorf("store tone profile of user %s: %w", userID, err)
	}
	service.Events.PublishUserChanged(ctx, userID)
	return model.FindUser(db, userID)
}

func getSampleText(body string, maxLength int) string {
	return ai.KeepPrefix(strings.TrimSpace(quote.RemoveHistory(body)), maxLength)
}
