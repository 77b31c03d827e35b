package webpage

import (
	"net/http"

	"jianlin/server/internal/modules/account"
	"jianlin/server/internal/modules/deletion"
)

const (
	deletionTemplate     = "delete_account.tmpl"
	deletionCodeTemplate = "delete_account_code.tmpl"
)

func (h handler) showDeletionPage(writer http.ResponseWriter, request *http.Request) {
	h.renderPage(writer, deletionTemplate, h.buildDeletionData(request), nil)
}

func (h handler) sendDeletionCode(writer http.ResponseWriter, request *http.Request) {
	if err := h.accounts.SendSMSCode(request.Context(), request.PostFormValue("phone")); err != nil {
		h.renderPage(writer, deletionTemplate, h.buildDeletionData(request), err)
		return
	}
	h.renderPage(writer, deletionCodeTemplate, h.buildDeletionData(request), nil)
}

func (h handler) deleteAccountByEmail(writer http.ResponseWriter, request *http.Request) {
	h.submitDeletionForm(writer, request, deletionTemplate, func() (account.User, error) {
		return h.accounts.AuthenticateEmail(request.Context(), request.PostFormValue("email"), request.PostFormValue("password"))
	})
}

func (h handler) deleteAccountByPhone(writer http.ResponseWriter, request *http.Request) {
	h.submitDeletionForm(writer, request, deletionCodeTemplate, func() (account.User, error) {
		return h.accounts.AuthenticatePhone(request.Context(), request.PostFormValue("phone"), request.PostFormValue("code"))
	})
}

func (h handler) submitDeletionForm(writer http.ResponseWriter, request *http.Request, templateName string, authenticate func() (account.User, error)) {
	if err := h.deleteAccount(request, authenticate); err != nil {
		h.renderPage(writer, templateName, h.buildDeletionData(request), err)
		return
	}
	h.renderMessage(writer, http.StatusOK, "账号已删除", "你的账号和内容已经删除，所有设备都已退出登录。感谢你使用过柬邻。")
}

// deleteAccount checks the phrase first, so that a typo does not spend an SMS code.
func (h handler) deleteAccount(request *http.Request, authenticate func() (account.User, error)) error {
	if err := deletion.CheckConfirmation(request.PostFormValue("confirmation")); err != nil {
		return err
	}
	user, err := authenticate()
	if err != nil {
		return err
	}
	return h.deletions.DeleteAccount(request.Context(), user.ID)
}

func (h handler) buildDeletionData(request *http.Request) pageData {
	return pageData{Title: "删除柬邻账号", Form: request.PostForm, IsSMSAvailable: len(h.accounts.ListSMSRegions()) > 0}
}
