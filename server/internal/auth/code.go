package auth

import (
	"context"
	"crypto/hmac"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/input"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
	"dunlin/server/internal/platform/database"
)

const (
	codeLifetime       = 10 * time.Minute
	maxAttemptsPerCode = 5
	maxCodesPerHour    = 5
	maxAttemptsPerDay  = 20
	codeRetention      = 24 * time.Hour
)

type signInCode struct {
	ID                 uuid.UUID
	EmailHash          []byte
	CodeHash           []byte
	FailedAttemptCount int
	CreatedAt          time.Time
	ConsumedAt         *time.Time
}

// RequestCode emails a new code, which replaces any earlier one. It behaves the same whether or
// not the address has an account.
func (service *Service) RequestCode(ctx context.Context, typedEmail, locale string) error {
	email, err := input.ParseAddress("email", typedEmail)
	if err != nil {
		return err
	}
	code := service.generateCode(email)
	record := signInCode{
		ID:        model.NewID(),
		EmailHash: service.computeHash("email", email),
		CodeHash:  service.computeHash("code", email+" "+code),
	}
	if err := service.storeCode(ctx, email, record); err != nil {
		return err
	}
	// A client that disconnects must not be able to fail the delivery and so erase the record.
	ctx = context.WithoutCancel(ctx)
	if err := service.emails.SendSignInCode(ctx, locale, email, code); err != nil {
		// An undelivered code does not replace the previous one, but attempts on it still count.
		return errors.Join(err, service.DB.WithContext(ctx).Where("failed_attempt_count = 0").Delete(&record).Error)
	}
	return nil
}

// RenderMagicLinkPage does not check the code, so a mail scanner's GET costs no attempt.
func (service *Service) RenderMagicLinkPage(typedEmail, code, locale string) (string, error) {
	email, err := input.ParseAddress("email", typedEmail)
	if err != nil {
		return "", err
	}
	return service.emails.RenderMagicLinkPage(locale, email, code)
}

func (service *Service) storeCode(ctx context.Context, email string, record signInCode) error {
	now := service.Clock.Now()
	if err := service.DB.WithContext(ctx).Delete(&signInCode{}, "created_at < ?", now.Add(-codeRetention)).Error; err != nil {
		return fmt.Errorf("delete old sign-in codes: %w", err)
	}
	return service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		codes, err := service.lockRecentCodes(tx, email)
		if err != nil {
			return err
		}
		if len(codes) >= maxCodesPerHour && now.Sub(codes[maxCodesPerHour-1].CreatedAt) < time.Hour {
			return apperror.New(api.ErrorCodeTooManyCodes, "at most %d codes an hour are sent to one address", maxCodesPerHour)
		}
		return tx.Create(&record).Error
	})
}

// consumeCode commits a failed attempt before it reports the failure.
func (service *Service) consumeCode(ctx context.Context, email, typedCode string) error {
	codeHash := service.computeHash("code", email+" "+strings.Join(strings.Fields(typedCode), ""))
	isCorrect := false
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		codes, err := service.lockRecentCodes(tx, email)
		if err != nil {
			return err
		}
		if err := checkAttemptAllowed(codes, service.Clock.Now()); err != nil {
			return err
		}
		newest := codes[0]
		if isCorrect = hmac.Equal(newest.CodeHash, codeHash); isCorrect {
			return tx.Model(&newest).Update("consumed_at", service.Clock.Now()).Error
		}
		return tx.Model(&newest).Update("failed_attempt_count", newest.FailedAttemptCount+1).Error
	})
	if err == nil && !isCorrect {
		return apperror.New(api.ErrorCodeCodeIncorrect, "code does not match the newest code sent to this address")
	}
	return err
}

func checkAttemptAllowed(codes []signInCode, now time.Time) error {
	if len(codes) == 0 || codes[0].ConsumedAt != nil || now.Sub(codes[0].CreatedAt) >= codeLifetime {
		return apperror.New(api.ErrorCodeCodeExpired, "this address has no unused code from the last %s", codeLifetime)
	}
	dailyAttemptCount := 0
	for _, code := range codes {
		dailyAttemptCount += code.FailedAttemptCount
	}
	if codes[0].FailedAttemptCount >= maxAttemptsPerCode || dailyAttemptCount >= maxAttemptsPerDay {
		return apperror.New(api.ErrorCodeTooManyAttempts,
			"failed attempts are limited to %d per code and %d a day", maxAttemptsPerCode, maxAttemptsPerDay)
	}
	return nil
}

// lockRecentCodes returns the last day's codes for email, newest first. The lock keeps concurrent
// requests from exceeding a limit.
func (service *Service) lockRecentCodes(tx *gorm.DB, email string) ([]signInCode, error) {
	if err := database.LockName(tx, "sign-in:"+email); err != nil {
		return nil, fmt.Errorf("lock sign-in codes: %w", err)
	}
	var codes []signInCode
	err := tx.Where("email_hash = ? AND created_at >= ?", service.computeHash("email", email), service.Clock.Now().Add(-codeRetention)).
		Order("created_at DESC, id DESC").Find(&codes).Error
	if err != nil {
		return nil, fmt.Errorf("list sign-in codes: %w", err)
	}
	return codes, nil
}
