package auth

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/text/cases"
	"golang.org/x/text/language"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dunlin/server/api"
	"dunlin/server/internal/input"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
)

// VerifyCode exchanges a code for a session token. A new user gets typedLocale.
func (service *Service) VerifyCode(ctx context.Context, typedEmail, code, typedLocale string) (string, model.User, error) {
	email, err := input.ParseAddress("email", typedEmail)
	if err != nil {
		return "", model.User{}, err
	}
	locale, err := input.ParseLocale("locale", typedLocale)
	if err != nil {
		return "", model.User{}, err
	}
	if err := service.consumeCode(ctx, email, code); err != nil {
		return "", model.User{}, err
	}
	return service.CreateSession(ctx, email, locale)
}

// CreateSession returns a token for a normalized address whose holder is verified, creating the
// user on first sign-in.
func (service *Service) CreateSession(ctx context.Context, email, locale string) (string, model.User, error) {
	db := service.DB.WithContext(ctx)
	user, err := findOrCreateUser(db, email, locale)
	if err != nil {
		return "", model.User{}, err
	}
	session := model.Session{ID: model.NewID(), UserID: user.ID}
	if err := db.Create(&session).Error; err != nil {
		return "", model.User{}, fmt.Errorf("create session for user %s: %w", user.ID, err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), Subject: user.ID.String(), IssuedAt: jwt.NewNumericDate(session.CreatedAt)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(service.secret)
	if err != nil {
		return "", model.User{}, fmt.Errorf("sign token for session %s: %w", session.ID, err)
	}
	return token, user, nil
}

func findOrCreateUser(db *gorm.DB, email, locale string) (model.User, error) {
	newUser := model.User{ID: model.NewID(), Email: email, DisplayName: deriveDisplayName(email), Locale: locale, SummariesEnabled: true}
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&newUser).Error; err != nil {
		return model.User{}, fmt.Errorf("create user: %w", err)
	}
	var user model.User
	if err := db.Scopes(model.WithEmail(email)).Take(&user).Error; err != nil {
		return model.User{}, fmt.Errorf("find user by email: %w", err)
	}
	return user, nil
}

// deriveDisplayName turns "mara.keller+news@example.com" into "Mara Keller".
func deriveDisplayName(email string) string {
	localPart, _, _ := strings.Cut(email, "@")
	name, _, _ := strings.Cut(localPart, "+")
	words := strings.FieldsFunc(name, func(character rune) bool { return character == '.' || character == '_' })
	if len(words) == 0 {
		return localPart
	}
	return cases.Title(language.Und).String(strings.Join(words, " "))
}

// AuthenticateToken returns the session that token names, unless it has been revoked.
func (service *Service) AuthenticateToken(ctx context.Context, token string) (model.Session, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return service.secret, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name})); err != nil {
		return model.Session{}, apperror.New(api.ErrorCodeUnauthorized, "the bearer token is missing or invalid")
	}
	var session model.Session
	err := service.DB.WithContext(ctx).
		Joins("JOIN users ON users.id = sessions.user_id AND users.deletion_requested_at IS NULL").
		Take(&session, "sessions.id = ?", claims.ID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.Session{}, apperror.New(api.ErrorCodeUnauthorized, "session %s is revoked", claims.ID)
	}
	if err != nil {
		return model.Session{}, fmt.Errorf("find session %s: %w", claims.ID, err)
	}
	return session, nil
}

// RevokeSession signs one device out. The event makes its open WebSocket check the token again.
func (service *Service) RevokeSession(ctx context.Context, session model.Session) error {
	if err := service.DB.WithContext(ctx).Delete(&session).Error; err != nil {
		return fmt.Errorf("delete session %s: %w", session.ID, err)
	}
	service.Events.PublishUserChanged(ctx, session.UserID)
	return nil
}
